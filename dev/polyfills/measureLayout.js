import { UIManager } from 'react-native';

// propertyName is 'offsetLeft' or 'offsetTop'.
function sumOffsets(node, propertyName) {
    return node === null ? 0 : node[propertyName] + sumOffsets(node.offsetParent, propertyName);
}

// On a phone the result ignores scrolling. react-native-web subtracts it, which breaks a drag in a scrolled list.
UIManager.measureLayout = (node, ancestor, onFail, onSuccess) => {
    const getOffset = (propertyName) => sumOffsets(node, propertyName) - sumOffsets(ancestor, propertyName);
    setTimeout(() => {
        if (node.isConnected) {
            onSuccess(getOffset('offsetLeft'), getOffset('offsetTop'), node.offsetWidth, node.offsetHeight);
        }
    });
};
